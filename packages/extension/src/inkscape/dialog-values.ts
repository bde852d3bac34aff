import { parseArgs } from "node:util";
import { z } from "zod";

const textSchema = z.string().trim().default("");

/** The `param` elements of the .inx files. Inkscape also passes `--id` for each selected object. */
const dialogValuesSchema = z.object({
  action: z.enum([
    "request-code",
    "verify-code",
    "sign-out",
    "next-version",
    "new-project",
    "existing-project",
    "status",
  ]),
  address: textSchema,
  email: textSchema,
  code: textSchema,
  name: textSchema,
  workspace: textSchema,
  project: textSchema,
  file: textSchema,
  confirm: z.stringbool().default(true),
  /** A temporary copy of the drawing, with its unsaved changes. */
  svgPath: z.string(),
});

export type DialogValues = z.output<typeof dialogValuesSchema>;

export function parseDialogValues(): DialogValues {
  const { values, positionals } = parseArgs({ strict: false });
  return dialogValuesSchema.parse({ ...values, svgPath: positionals.at(-1) });
}
