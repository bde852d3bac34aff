# Enable with `npm run hooks:install`.
pre-commit:
  parallel: true
  jobs:
    - name: format
      glob: "*.{css,html,js,json,md,ts,tsx,yml}"
      run: npx oxfmt --no-error-on-unmatched-pattern {staged_files}
      stage_fixed: true
    - name: lint
      glob: "*.{js,ts,tsx}"
      run: npx oxlint {staged_files}
    - name: types
      glob: "*.{ts,tsx}"
      run: npm run typecheck
