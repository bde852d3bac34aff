/** Inputs for each route or file format. Pure parsers are cheaper, and get ten times as many. */
export const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 30);
