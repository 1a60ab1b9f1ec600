/** A string `name` must equal the button's whole accessible name. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getButtonContaining(page, text) {
  return page.getByRole('button', { name: text });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function pressButtonContaining(page, text) {
  return getButtonContaining(page, text).click();
}
