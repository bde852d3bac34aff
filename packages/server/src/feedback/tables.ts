import type { Comment } from "@cropmark/contract/feedback/schemas";

declare module "knex/types/tables" {
  interface Tables {
    comments: Comment;
  }
}
