@font-face {
  font-family: 'Literata-Regular';
  src: url('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf');
}
@font-face {
  font-family: 'Literata-SemiBold';
  src: url('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf');
}
@font-face {
  font-family: 'Literata-Bold';
  src: url('@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #e2e8f0;
  color: #0f172a;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
#phone input,
#phone textarea {
  outline: none;
}
#panel {
  display: none;
  box-sizing: border-box;
  width: 320px;
  max-height: min(844px, 96vh);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
}
#panel h2 {
  margin: 18px 0 6px;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  color: #475569;
}
#panel article {
  margin-top: 6px;
  padding: 8px 10px;
  border-radius: 8px;
  background: #f1f5f9;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
#panel button,
dialog button,
dialog a {
  margin: 4px 6px 0 0;
  padding: 6px 10px;
  border: 1px solid #64748b;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
dialog {
  border: 0;
  border-radius: 16px;
  font:
    14px system-ui,
    sans-serif;
}
dialog iframe {
  display: block;
  width: min(760px, 78vw);
  height: 66vh;
  border: 1px solid #cbd5e1;
}
dialog input {
  display: block;
  margin: 8px 0;
  padding: 8px;
  font-size: 18px;
}

@media (min-width: 780px) {
  #phone {
    width: 390px;
    height: min(844px, 96vh);
    border: 8px solid #0f172a;
    border-radius: 32px;
  }
  #panel {
    display: block;
  }
}
