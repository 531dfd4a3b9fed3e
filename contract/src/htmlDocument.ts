const HTML_TAG_PATTERN =
  /<(!doctype\s+html|html|head|body|meta|title|script|style|iframe|form|div|h1|p|br|a|b)[\s/>]/i;

/** Decides by the body, because servers also label a plain `OK` as `text/html`. */
export function isHtmlDocument(bodyText: string): boolean {
  return bodyText.trimStart().startsWith('<') && HTML_TAG_PATTERN.test(bodyText);
}
