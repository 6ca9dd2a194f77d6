export const FIGURES = `
  -- What the user answered about a file, as JSON, under the signature of its headings.
  CREATE TABLE sheetAnswers (signature TEXT PRIMARY KEY, answers TEXT NOT NULL);
`;
