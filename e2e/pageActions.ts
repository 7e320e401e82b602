export function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}
