const VISIBLE_DURATION_MS = 8000;

const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 1000; width: calc(100% - 16px); max-width: 420px; margin: auto;
  padding: 12px 16px; border: 0; border-radius: 16px; background: #f2f2f7; color: #1c1c1e; cursor: pointer;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%); font: 14px/1.4 system-ui, sans-serif; text-align: left`;

/** Draws a notification over the preview, as a phone's operating system does. */
export function showNotificationBanner({ title, body }, onTap) {
  const heading = Object.assign(document.createElement('strong'), { textContent: title });
  const banner = Object.assign(document.createElement('button'), { style: BANNER_STYLE });
  banner.append(heading, document.createElement('br'), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
