/** Four crop marks around a tick, on a 32-unit grid. The app, its icons and the report draw it. */
export const logoPaths = {
  cropMarks: {
    d: "M7.5 0v5.5M0 7.5h5.5M24.5 0v5.5M26.5 7.5H32M7.5 32v-5.5M0 24.5h5.5M24.5 32v-5.5M26.5 24.5H32",
    strokeWidth: 2,
  },
  tick: { d: "m9.4 15.9 4.5 4.5 8.8-9.2", strokeWidth: 3.2 },
};
