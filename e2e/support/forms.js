/** Types each value of `textByLabel` into the text field with that label. */
export async function fillFields(app, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await app.getByRole('textbox', label).fill(text);
}

export async function selectDate(app, label, date) {
  await app.pressButton(new RegExp(`^${label}, `));
  await fillFields(app, { [label]: date });
}
