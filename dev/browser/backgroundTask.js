/** A closed tab runs no code, so the preview reads its messages when it is next opened. */
export const backgroundTask = { define: () => {}, register: async () => {} };
