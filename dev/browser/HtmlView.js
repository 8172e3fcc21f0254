/** Stand-in for the web view. The sandbox disables scripts. */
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
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0 }}
      onLoad={({ target }) => target.contentDocument.addEventListener('click', handleClick)}
    />
  );
}
