/* What a mouse and a keyboard need, and a finger does not. */
@media (hover: hover) {
  :is(button, [role='tab'], [role='radio'], [role='checkbox']):not([aria-disabled='true']):hover {
    /* An image tints whatever colour the control has, or none. */
    background-image: linear-gradient(light-dark(#1112160d, #ffffff12) 0 0);
  }
}

:focus-visible {
  outline: 2px solid light-dark(#0a50d0, #8ab8ff);
}

/* With no weight of its own, so that a control that must draw the ring inside itself still can. */
:where(button, [role='radio']) {
  outline-offset: 2px;
}
