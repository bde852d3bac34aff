import { ApiError } from "@cropmark/contract/http/errors";
import { isReopeningMove } from "@cropmark/contract/projects/rules";

const DEFAULT_STAGE_NAMES = ["Initiated", "Under Review", "Client Feedback", "Approved"];

const PROJECT_DEFAULTS = {
  status: "active",
  orderNumber: null,
  dueDate: null,
  description: null,
  thumbnailUrl: null,
  hasHeldInvitations: false,
  unreadCount: 0,
  requiredReviewerCount: 0,
  approvedReviewerCount: 0,
  latestUploadSequence: 0,
  reopenedSequence: 0,
};

export const boardHandlers = {
  createWorkspace({ workspaces, stages }, { key, caller, body }) {
    for (const [position, name] of DEFAULT_STAGE_NAMES.entries()) {
      stages.insert({ workspaceId: key, name, position, isFinal: name === "Approved" });
    }
    return workspaces.insert({
      id: key,
      ownerId: caller.id,
      role: "owner",
      requireDecisionCode: false,
      remindersEnabled: true,
      ...body,
    });
  },
  listWorkspaces: ({ workspaces }) => workspaces.list(),
  getWorkspace: ({ workspaces }, { params }) => workspaces.get(params.id),
  listStages: ({ stages }, { params }) => stages.list({ workspaceId: params.id }),

  deleteStage({ stages, projects }, { params, query: { targetStageId } }) {
    for (const project of projects.list({ stageId: params.id })) {
      if (!targetStageId)
        throw new ApiError({ code: "target_stage_required", message: "Choose a stage" });
      project.stageId = targetStageId;
    }
    stages.remove(params.id);
  },

  getBoard: ({ stages, projects }, { params }) => ({
    columns: stages.list({ workspaceId: params.id }).map((stage) => {
      const items = projects.list({ stageId: stage.id }).toReversed();
      return { stage, items, cardCount: items.length, nextCursor: null };
    }),
  }),

  createProject({ projects, stages, recordEvent }, { key, caller, params, body }) {
    const project = projects.insert({
      ...PROJECT_DEFAULTS,
      ...body,
      id: key,
      workspaceId: params.id,
      stageId: stages.find({ workspaceId: params.id }).id,
      createdBy: caller.id,
      updatedAt: new Date().toISOString(),
    });
    recordEvent({ type: "project.created", projectId: key, caller, payload: body });
    return project;
  },
  getProject: ({ projects }, { params }) => projects.get(params.id),

  updateProject({ projects, stages, recordEvent }, { caller, params, body }) {
    const project = projects.get(params.id);
    const sourceStage = stages.get(project.stageId);
    const targetStage = stages.get(Object.assign(project, body).stageId);
    if (targetStage === sourceStage) return project;

    const sequence = recordEvent({
      type: "project.moved",
      projectId: project.id,
      caller,
      payload: {},
    });
    if (!isReopeningMove({ ...project, sourceStage, targetStage })) return project;
    return Object.assign(project, { status: "active", reopenedSequence: sequence });
  },

  listActivity: ({ events }, { params }) => events.list({ projectId: params.id }).toReversed(),
};
