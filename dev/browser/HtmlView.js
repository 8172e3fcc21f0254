/** Stand-in for the web view. A policy disables scripts, because `sandbox` would also block Playwright's. */
export function HtmlView({ label, html, onLinkPress }) {
  function handleClick(event) {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    onLinkPress(link.href);
  }

  return (
    <iframe
      key={html}
      title={label}
      srcDoc={html}
      csp="script-src 'none'"
      style={{ flex: 1, border: 0 }}
      onLoad={({ target }) => target.contentDocument.addEventListener('click', handleClick)}
    />
  );
}
