import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { evaluateReview, type Review, wouldRemovalApprove } from "./status.ts";

const INVITED_AT = "2030-01-01T00:00:00Z";
const FRONT = { assetId: "front", versionId: "front-1" };
const BACK = { assetId: "back", versionId: "back-1" };

function createInvitee(id: string, step = 1) {
  return { id, invitedAt: INVITED_AT, step };
}

function createUninvitedReviewer(id: string) {
  return { id, invitedAt: null, step: 1 };
}

function createApproval(reviewerId: string, { versionId } = FRONT) {
  return { reviewerId, versionId, kind: "approved", confirmation: "personal_link" } as const;
}

function createChangeRequest(reviewerId: string, file = FRONT) {
  return { ...createApproval(reviewerId, file), kind: "changes_requested" } as const;
}

/** Decisions get the sequence values 10, 20, 30… in the order given. */
function createReview({ decisions = [], ...overrides }): Review {
  return {
    files: [FRONT],
    reviewers: [createInvitee("ann")],
    decisions: decisions.map((decision, index) => ({ ...decision, sequence: 10 * (index + 1) })),
    latestUploadSequence: 1,
    reopenedSequence: 0,
    ...overrides,
  };
}

describe("the project's status", () => {
  test.each([
    ["active", "nobody has decided", {}],
    ["active", "there is no reviewer", { reviewers: [] }],
    ["active", "every file is withdrawn", { files: [], decisions: [createApproval("ann")] }],
    ["approved", "the only invitee approves", { decisions: [createApproval("ann")] }],
    [
      "active",
      "one file of two is approved",
      { files: [FRONT, BACK], decisions: [createApproval("ann")] },
    ],
    [
      "active",
      "one invitee of two approves",
      {
        reviewers: [createInvitee("ann"), createInvitee("bob", 2)],
        decisions: [createApproval("ann")],
      },
    ],
    [
      "active",
      "the approval is of a replaced version",
      { files: [{ ...FRONT, versionId: "front-2" }], decisions: [createApproval("ann")] },
    ],
    [
      "active",
      "the approval precedes a reopening",
      { reopenedSequence: 15, decisions: [createApproval("ann")] },
    ],
    [
      "active",
      "an invitee's approval is unconfirmed",
      { decisions: [{ ...createApproval("ann"), confirmation: "none" }] },
    ],
    [
      "approved",
      "nobody is invited and an unconfirmed guest approves",
      {
        reviewers: [createUninvitedReviewer("gus")],
        decisions: [{ ...createApproval("gus"), confirmation: "none" }],
      },
    ],
    [
      "active",
      "only someone who is not invited approves",
      {
        reviewers: [createInvitee("ann"), createUninvitedReviewer("gus")],
        decisions: [createApproval("gus")],
      },
    ],
    [
      "changes_requested",
      "someone who is not invited requests changes",
      {
        reviewers: [createInvitee("ann"), createUninvitedReviewer("gus")],
        decisions: [createChangeRequest("gus"), createApproval("ann")],
      },
    ],
    [
      "approved",
      "a change request is replaced by an approval",
      { decisions: [createChangeRequest("ann"), createApproval("ann")] },
    ],
    [
      "changes_requested",
      "an approval is replaced by a change request",
      { decisions: [createApproval("ann"), createChangeRequest("ann")] },
    ],
    [
      "active",
      "a standing change request precedes the latest upload",
      {
        files: [FRONT, BACK],
        latestUploadSequence: 15,
        decisions: [createChangeRequest("ann"), createApproval("ann", BACK)],
      },
    ],
  ])("is %s when %s", (expected, _condition, facts) => {
    expect(evaluateReview(createReview(facts)).status).toBe(expected);
  });
});

test("each file has its own status", () => {
  const review = createReview({
    files: [FRONT, BACK],
    decisions: [createApproval("ann"), createChangeRequest("ann", BACK)],
  });
  expect(evaluateReview(review).files.map((file) => file.status)).toEqual([
    "approved",
    "changes_requested",
  ]);
});

test("a reviewer is awaited until they have decided on every file", () => {
  const review = createReview({ files: [FRONT, BACK], decisions: [createApproval("ann")] });
  expect(evaluateReview(review).reviewers).toMatchObject([
    { isAwaited: true, approvedFileCount: 1, undecidedVersionIds: [BACK.versionId] },
  ]);
});

test("a step opens once every earlier step has approved", () => {
  const review = createReview({
    reviewers: [createInvitee("ann", 1), createInvitee("bob", 3), createInvitee("cy", 4)],
    decisions: [createApproval("ann"), createChangeRequest("bob")],
  });
  expect(evaluateReview(review).reviewers.map(({ isStepOpen }) => isStepOpen)).toEqual([
    true,
    true,
    false,
  ]);
});

describe("wouldRemovalApprove", () => {
  const reviewers = [createInvitee("ann"), createInvitee("bob")];
  const decisions = [createApproval("ann")];

  test.each([
    [true, "the last silent reviewer", { reviewers, decisions }, { withoutReviewerId: "bob" }],
    [false, "the reviewer who approved", { reviewers, decisions }, { withoutReviewerId: "ann" }],
    [false, "the only reviewer", {}, { withoutReviewerId: "ann" }],
    [
      true,
      "the last undecided file",
      { files: [FRONT, BACK], decisions },
      { withoutAssetId: "back" },
    ],
    [false, "the only file", {}, { withoutAssetId: "front" }],
  ])("is %s for %s", (expected, _subject, facts, removal) => {
    expect(wouldRemovalApprove(createReview(facts), removal)).toBe(expected);
  });
});

describe("for any review", () => {
  const reviewerIdArbitrary = fc.constantFrom("ann", "bob", "cy");
  const reviewerArbitrary = fc.record({
    id: reviewerIdArbitrary,
    invitedAt: fc.constantFrom(INVITED_AT, null),
    step: fc.integer({ min: 1, max: 3 }),
  });
  const decisionArbitrary = fc.record({
    reviewerId: reviewerIdArbitrary,
    versionId: fc.constantFrom(FRONT.versionId, BACK.versionId, "replaced"),
    kind: fc.constantFrom("approved", "approved", "approved", "changes_requested"),
    confirmation: fc.constantFrom("code", "account", "none"),
  });
  const sequenceArbitrary = fc.nat(8).map((index) => 10 * index + 5);
  const reviewArbitrary = fc
    .record({
      files: fc.subarray([FRONT, BACK]),
      reviewers: fc.uniqueArray(reviewerArbitrary, { selector: ({ id }) => id }),
      decisions: fc.array(decisionArbitrary, { maxLength: 40, size: "max" }),
      latestUploadSequence: sequenceArbitrary,
      reopenedSequence: sequenceArbitrary,
    })
    .map(createReview);

  function assertProperty(predicate: (review: Review) => void) {
    fc.assert(fc.property(reviewArbitrary, predicate), { numRuns: 1_000 });
  }

  test("the status is approved exactly when the rule, applied pair by pair, says so", () => {
    assertProperty((review) => {
      const invitees = review.reviewers.filter((reviewer) => reviewer.invitedAt);
      const required = invitees.length > 0 ? invitees : review.reviewers;
      function isSatisfied(reviewer, { versionId }) {
        const kind = review.decisions.findLast(
          (decision) =>
            decision.reviewerId === reviewer.id &&
            decision.versionId === versionId &&
            decision.sequence > review.reopenedSequence &&
            !(reviewer.invitedAt && decision.confirmation === "none"),
        )?.kind;
        return required.includes(reviewer) ? kind === "approved" : kind !== "changes_requested";
      }
      const isApproved =
        review.files.length > 0 &&
        required.length > 0 &&
        review.reviewers.every((reviewer) =>
          review.files.every((file) => isSatisfied(reviewer, file)),
        );

      expect(evaluateReview(review).status === "approved").toBe(isApproved);
    });
  });

  test("the order in which decisions are loaded does not matter", () => {
    assertProperty((review) => {
      const reversed = { ...review, decisions: review.decisions.toReversed() };
      expect(evaluateReview(reversed)).toEqual(evaluateReview(review));
    });
  });

  test("an upload makes the project active", () => {
    assertProperty((review) => {
      const files = [...review.files.slice(1), { ...FRONT, versionId: "front-2" }];
      expect(evaluateReview({ ...review, files, latestUploadSequence: 999 }).status).toBe("active");
    });
  });

  test("steps never change the status", () => {
    assertProperty((review) => {
      const reviewers = review.reviewers.map((reviewer) => ({ ...reviewer, step: 1 }));
      expect(evaluateReview({ ...review, reviewers }).status).toBe(evaluateReview(review).status);
    });
  });
});
