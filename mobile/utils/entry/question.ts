export interface Answer {
  label: string;
  /** The key combination that gives it. */
  keys?: string;
  danger?: boolean;
  give: () => unknown;
}

/** Something that the entry form puts to the operator. */
export interface Question {
  message: string;
  answers: Answer[];
  /** The entry cannot be saved until she has answered. */
  blocking?: boolean;
}
