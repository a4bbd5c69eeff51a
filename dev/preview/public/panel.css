body {
  margin: 0;
  background: #e0e6e9;
  color: #071952;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}
iframe {
  flex: none;
  border: 10px solid #101828;
  border-radius: 48px;
  background: #028391;
}
aside {
  width: 380px;
}
h1 {
  margin: 4px 0;
  font-size: 22px;
}
p {
  margin: 4px 0 12px;
  color: #565461;
}
fieldset {
  display: grid;
  gap: 6px;
  margin: 0 0 10px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #fff;
}
legend {
  float: left;
  padding: 0;
  font-weight: 700;
}
label {
  display: grid;
  grid-template-columns: 150px 1fr;
  align-items: center;
  gap: 8px;
}
input,
select,
button {
  min-width: 0;
  font: inherit;
  accent-color: #028391;
}
input[type='checkbox'] {
  justify-self: start;
}
button {
  padding: 6px 14px;
  border: 0;
  border-radius: 16px;
  background: #055083;
  color: #fff;
  cursor: pointer;
}
.drag-pad {
  display: grid;
  place-items: center;
  height: 64px;
  border-radius: 12px;
  background: #dff2f3;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
