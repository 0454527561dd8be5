export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Taps the topmost button named `name`. */
export function tapButton(page, name) {
  return getButton(page, name).last().tap();
}

export function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .first()
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}
