import {colors, tones} from '../../theme/Colors';

const toneRules = Object.entries(tones).map(([name, {text, fill}]) => `.${name}{color:${text};background:${fill}}`);

// The system's typefaces are used, since together they cover every script that can be typed on the phone.
export const STYLE = `
@page{size:A4;margin:12mm;@bottom-right{content:counter(page) " / " counter(pages);font:8pt sans-serif}}
*{box-sizing:border-box;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0;font:9pt/1.35 sans-serif;color:${colors.text};background:${colors.page};overflow-wrap:anywhere}
@media screen{body{max-width:1100px;margin:auto;padding:24px 16px;font-size:14px}}
header{border-bottom:2px solid ${colors.outline};padding-bottom:.6em}
header p{margin:.15em 0}
h1{margin:.1em 0 .2em;font-size:1.9em;line-height:1.2}
h2{margin:1.3em 0 .4em;font-size:1.25em;break-after:avoid}
h2,a,.department{color:${colors.primary}}
.department{font-size:1.15em;font-weight:bold}
h3{margin:0;font-size:1em;break-after:avoid}
.page{break-before:page}
.grid :is(th,td):not(:first-child){padding:.3em 0;text-align:center;white-space:nowrap}
.bar{display:block;height:.9em;margin-top:.2em;border-radius:.45em;background:${colors.outline}}
section,nav{margin-top:1em}
nav a{margin-right:1.5em}
p{margin:.4em 0}
i,dt,small,footer{color:${colors.muted};font-style:normal}
bdi{white-space:pre-wrap}
svg{display:block;break-inside:avoid}
figure{display:inline-block;width:50%;margin:0;padding:0 1em 1em 0;vertical-align:top;break-inside:avoid}
img{display:block;max-width:100%;max-height:110mm;margin-bottom:.3em}
dl{display:flex;flex-wrap:wrap;gap:.7em 2.6em;margin:.6em 0;padding:.8em 1em;border-radius:8px;background:${colors.board}}
dd{margin:0;font-weight:bold}
dd bdi:empty::after{content:"–"}
table{width:100%;border-collapse:collapse;table-layout:fixed}
thead{display:table-header-group}
tr,footer{break-inside:avoid}
th,td{padding:.3em .5em;text-align:left;vertical-align:top;border-bottom:1px solid ${colors.divider}}
th{color:${colors.primary};background:${colors.selected}}
tr:has(table){break-inside:auto;break-before:avoid}
td table{table-layout:auto;margin-bottom:.6em;font-size:.92em;overflow-wrap:break-word}
td th{background:${colors.board}}
td td{max-width:14em}
td td mark{white-space:nowrap}
caption{padding:.2em .5em;text-align:left;font-weight:bold}
td small,td a{display:block;font-size:inherit}
td span{display:inline-block;margin-right:1.1em;vertical-align:top}
mark{display:inline-block;padding:0 .4em;font-size:.85em;border-radius:.8em;font-weight:bold}
footer{margin-top:1.6em;font-size:.85em}
@media print{nav{display:none}}
${toneRules.join('')}`;
