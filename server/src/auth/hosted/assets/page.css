@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(poppins-latin-400.woff2);
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(poppins-latin-600.woff2);
}

:root {
  --navy: #1c467c;
  --dark-navy: #0d2847;
  --gold: #f2cf5b;
  --tile: #f0f4f9;
  --secondary-text: #5f6368;
  --error: #b91c1c;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #f5f7fa;
  color: #1a1d23;
  font:
    1rem/1.5 Poppins,
    'PingFang HK',
    'Noto Sans HK',
    'Noto Sans CJK HK',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

:focus-visible {
  outline: 2px solid var(--navy);
  outline-offset: 2px;
}

.column {
  max-width: 28rem;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding-block: 16px 56px;
  border-radius: 0 0 28px 28px;
  background: linear-gradient(160deg, var(--dark-navy), var(--navy));
  color: #fff;
  font-size: 0.875rem;
}

header :focus-visible {
  outline-color: var(--gold);
}

header strong {
  color: var(--gold);
  white-space: nowrap;
}

h1 {
  margin-block: 20px 4px;
  font-size: 1.5rem;
  line-height: 1.3;
}

h1,
strong,
label,
button,
a,
.brand {
  font-weight: 600;
}

.toolbar,
.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.brand {
  color: var(--gold);
  font-size: 1.125rem;
}

.card {
  display: grid;
  gap: 12px;
  margin-top: -36px;
  padding: 20px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 4px 16px rgb(13 40 71 / 10%);
}

form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 4px;
}

label,
a,
.banner,
.help,
.hint {
  font-size: 0.875rem;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid #858b94;
  border-radius: 12px;
  background: none;
  color: inherit;
  font-family: inherit;
  font-size: 1rem;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

input.code {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
  text-align: center;
}

button {
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.8;
}

.primary {
  border-color: var(--navy);
  background: var(--navy);
  color: #fff;
}

.secondary {
  border-color: var(--tile);
  background: var(--tile);
  color: var(--navy);
}

.language {
  width: auto;
  min-height: 44px;
  padding-inline: 16px;
  border-color: rgb(255 255 255 / 40%);
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 400;
}

a {
  display: block;
  padding-block: 12px;
  color: var(--navy);
  text-align: center;
  text-underline-offset: 3px;
}

.hint,
.help,
footer {
  color: var(--secondary-text);
}

.help {
  margin-block: 8px -8px;
  padding-top: 16px;
  border-top: 1px solid #e5e7eb;
  text-align: center;
}

.error {
  color: var(--error);
}

.banner {
  padding: 12px;
  border-radius: 12px;
}

.banner.error {
  background: #fef2f2;
}

.banner.success {
  background: #ecfdf5;
  color: #047857;
}

footer {
  padding-block: 20px 32px;
  font-size: 0.75rem;
  text-align: center;
  text-wrap: balance;
}
