// Mustache escapes every {{value}}, so nothing that a user typed becomes markup.
export const REPORT_PAGE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>{{title}}</title>
<style>
  @page { margin: 15mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0 auto; max-width: 760px; color: #000; background: #fff; overflow-wrap: anywhere;
    font: 13px/1.4 -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif; }
  @media screen { body { padding: 24px; } }
  header { border-bottom: 3px solid #000; padding-bottom: 10px; }
  header p { margin: 0; font-size: 15px; font-weight: 700; }
  h1 { margin: 2px 0 0; font-size: 26px; line-height: 1.2; }
  dl { display: flex; flex-wrap: wrap; margin: 12px 0 0; }
  dl div { width: 33.3%; padding: 0 12px 8px 0; }
  dd { margin: 0; font-weight: 700; }
  dt, small, footer { color: #42424d; font-size: 11px; font-weight: 400; }
  small { display: block; }
  aside { margin-top: 8px; padding: 8px 12px; border: 2px solid #6b3500; border-radius: 8px; break-inside: avoid; }
  aside ul { margin: 2px 0 0; padding-left: 18px; }
  table { width: 100%; margin-top: 14px; border-collapse: collapse; table-layout: fixed; }
  thead th { border-bottom: 1.5px solid #000; font-size: 15px; font-weight: 700; }
  tr { break-inside: avoid; }
  th, td { padding: 3px 6px; border-bottom: 1px solid #c4c7cc; text-align: left; vertical-align: baseline; }
  th { font-weight: 400; }
  td { font-weight: 700; }
  td p { margin: 0; white-space: pre-wrap; }
  .flagged > * { background: #fef3c7; }
  .flagged small { color: #6b3500; font-weight: 700; }
  h2 { margin: 18px 0 0; padding: 4px 6px; border-bottom: 1.5px solid #000; font-size: 15px; break-after: avoid; }
  figure { display: inline-block; width: 33.3%; margin: 0; padding: 8px 6px 0; vertical-align: top; break-inside: avoid; }
  figure img { display: block; max-width: 100%; max-height: 240px; border-radius: 4px; }
  figcaption { margin-top: 2px; }
  .signature { width: 50%; }
  .signature img { max-height: 110px; border-radius: 0; }
  .signature figcaption { border-top: 1px solid #000; }
  footer { margin-top: 18px; }
</style>
</head>
<body>
<header><p>{{company}}</p><h1>{{checklist}}</h1></header>
<dl>{{#facts}}<div><dt>{{label}}</dt><dd>{{text}}</dd></div>{{/facts}}</dl>
{{#notices.length}}
<aside><strong>Please note</strong><ul>{{#notices}}<li>{{.}}</li>{{/notices}}</ul></aside>
{{/notices.length}}
{{#sections}}
<table>
<col width="34%"><col width="36%"><col width="30%">
{{#heading}}<thead><tr><th colspan="3">{{.}}</th></tr></thead>{{/heading}}
<tbody>
{{#rows}}
<tr{{#flagged}} class="flagged"{{/flagged}}><th scope="row">{{label}}</th><td>{{#lines}}<p>{{.}}</p>{{/lines}}</td><td>{{#details}}<small>{{.}}</small>{{/details}}</td></tr>
{{/rows}}
</tbody>
</table>
{{/sections}}
{{#galleries}}
<h2>{{heading}}</h2>
<div>{{#figures}}<figure class="{{type}}"><img alt="{{caption}}" src="{{source}}"><figcaption>{{caption}}<small>{{detail}}</small></figcaption></figure>{{/figures}}</div>
{{/galleries}}
<footer>{{footer}}</footer>
</body>
</html>`;
