/** Shows the name of a button that is only an icon when a mouse rests on it. */
export function nameIconsOnHover(): void {
  document.addEventListener('mouseover', ({ target }) => {
    const button = target instanceof Element ? target.closest('button') : null;
    if (button?.ariaLabel) button.title = button.textContent ? '' : button.ariaLabel;
  });
}
