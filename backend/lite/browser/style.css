/* The colours are the app's (LOOK.md). Floats, because the oldest of these browsers have no flexbox. */
body {
  max-width: 480px;
  margin: 0 auto;
  font: 15px/1.5 sans-serif;
  color: #111827;
  background: #fff;
  word-wrap: break-word;
}
h1,
p,
li,
form,
.write {
  margin: 0;
  padding: 4px 8px;
}
h1 {
  font-size: 16px;
  color: #c8d94d;
  background: #012b13;
}
h1 small {
  display: inline-block;
  font-weight: 400;
  color: #fff;
}
p {
  white-space: pre-line;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li,
.menu a {
  display: block;
  overflow: hidden;
  border-bottom: 1px solid #e2e8f0;
}
a {
  color: #15803d;
}
.menu a {
  padding: 5px 8px 5px 36px;
  color: #111827;
  text-decoration: none;
}
kbd {
  float: left;
  width: 22px;
  margin-right: 6px;
  border-radius: 5px;
  font: 700 14px/22px sans-serif;
  text-align: center;
  color: #fff;
  background: #15803d;
}
button kbd {
  margin-right: -22px;
  color: #15803d;
  background: #fff;
}
a kbd {
  margin-left: -28px;
}
b,
mark {
  float: right;
  margin-left: 6px;
  color: #15803d;
}
mark {
  padding: 0 7px;
  border-radius: 11px;
  font-weight: 700;
  color: #fff;
  background: #c2410c;
}
small,
.quiet {
  display: block;
  clear: right;
  font-size: 13px;
  color: #374151;
}
label {
  display: block;
  margin: 4px 0 2px;
}
input,
select,
textarea,
button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 4px 6px;
  border: 1px solid #6b7280;
  border-radius: 6px;
  font: inherit;
  color: #111827;
  background: #fff;
}
button {
  margin: 6px 0 2px;
  border-color: #15803d;
  font-weight: 700;
  color: #fff;
  background: #15803d;
}
button[disabled] {
  border-color: #5f6774;
  background: #5f6774;
}
:focus {
  outline: 2px solid #012b13;
}
.menu a:focus,
.menu a:hover {
  outline-offset: -2px;
  background: #dcfce7;
}
[aria-invalid] {
  border: 2px solid #b91c1c;
}
.strong {
  font-weight: 700;
}
.good {
  color: #1b5e20;
  background: #dcfce7;
}
.warn {
  color: #c2410c;
  background: #fff7ed;
}
.bad {
  border-color: #b91c1c;
  color: #b91c1c;
  background: #fef2f2;
}
.foot,
.theirs {
  background: #f1f5f9;
}
.foot kbd {
  background: #374151;
}
.theirs,
.own {
  margin: 4px 28px 4px 8px;
  border-radius: 8px;
}
.own {
  margin: 4px 8px 4px 28px;
  background: #dcfce7;
}
[hidden] {
  display: none !important;
}
