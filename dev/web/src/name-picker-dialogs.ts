// In a browser every Modal is a dialog, which needs a name. The dropdown library
// takes none for its own, so it gets the name of the list that it holds.
new MutationObserver(() => {
  for (const dialog of document.querySelectorAll(
    '[aria-modal]:not([aria-label])'
  )) {
    dialog.ariaLabel = dialog.querySelector('[role=group]')?.ariaLabel ?? null;
  }
}).observe(document.body, { subtree: true, attributeFilter: ['role'] });
