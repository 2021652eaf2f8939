export interface Notice {
  tone: 'success' | 'warning' | 'danger';
  text: string;
}

export interface FormState {
  /** The form's action, which tells it from the page's other forms. */
  action: string;
  values: Record<string, unknown>;
  errors: Record<string, string>;
}

/** What a form submission leaves for the next page to show once. */
export interface Flash {
  notices?: Notice[];
  form?: FormState;
}
