const setProtection = async (isEnabled) =>
  document.documentElement.toggleAttribute('data-screen-privacy', isEnabled);

/** A browser has no app switcher, so the state is only recorded on the root element. */
export const screenPrivacy = { enable: () => setProtection(true), disable: () => setProtection(false) };
