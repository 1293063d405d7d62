const SIZES = { sm: [14, 20], base: [16, 24], lg: [18, 28], xl: [20, 28], '3xl': [30, 36] };

/** Enlarges text by half and nothing else, as a phone's setting does. It lasts until the page is loaded again. */
export function enlargeText(page) {
  const rules = Object.entries(SIZES).map(
    ([name, [size, line]]) =>
      `.text-${name} { font-size: ${size * 1.5}px !important; line-height: ${line * 1.5}px !important }`,
  );
  return page.addStyleTag({ content: rules.join('\n') });
}
