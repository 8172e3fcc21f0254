import sanitizeHtml from 'sanitize-html';

// prettier-ignore
const ALLOWED_TAGS = [
  'h2', 'h3', 'h4', 'h5', 'h6', 'p', 'div', 'br', 'hr', 'blockquote', 'ul', 'ol', 'li', 'dl', 'dt', 'dd',
  'a', 'b', 'strong', 'i', 'em', 'u', 's', 'del', 'ins', 'small', 'sub', 'sup', 'span',
  'img', 'figure', 'figcaption', 'table', 'caption', 'thead', 'tbody', 'tfoot', 'tr', 'th', 'td',
];

// A relative link has no meaning in the app.
const LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

// `sanitiseBody` writes `src` as the first attribute, and escapes `<` and `"` in attribute values.
const IMAGE_SOURCE_PATTERN = /(?<=<img src=")[^"]+/g;

function transformLink(tagName, { href = '' }) {
  const url = href.trim();
  return LINK_PATTERN.test(url) ? { tagName, attribs: { href: url } } : { tagName: 'span', attribs: {} };
}

/** Makes a paragraph of each line, as typed into a spreadsheet cell. */
function formatParagraphs(text) {
  const lines = text.split('\n').map((line) => line.trim());
  return lines.map((line) => line && `<p>${line}</p>`).join('');
}

/** Reduces `html` to text, structure, absolute links and images, whose `src` becomes `mapImageSource(src)`. */
export function sanitiseBody(html, mapImageSource) {
  const body = sanitizeHtml(html, {
    allowedTags: ALLOWED_TAGS,
    allowedAttributes: {
      a: ['href'],
      img: ['src', 'alt'],
      ol: ['start'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan', 'scope'],
    },
    nonTextTags: ['script', 'style', 'textarea', 'option', 'xmp', 'title', 'iframe', 'svg'],
    transformTags: {
      // The item's title is the page's only first-level heading.
      h1: 'h2',
      a: transformLink,
      img: (tagName, { src = '', alt = '' }) => ({
        tagName,
        attribs: { src: mapImageSource(src.trim()), alt },
      }),
    },
  }).trim();
  return body.includes('<') ? body : formatParagraphs(body);
}

export function hasContent(sanitisedBody) {
  return sanitisedBody.replace(/<(?!img )[^>]*>/g, '').trim() !== '';
}

export function listImageSources(sanitisedBody) {
  return sanitisedBody.match(IMAGE_SOURCE_PATTERN) ?? [];
}

export function replaceImageSources(sanitisedBody, mapImageSource) {
  return sanitisedBody.replace(IMAGE_SOURCE_PATTERN, mapImageSource);
}
