const fs = require('node:fs');
const path = require('node:path');
const { API_URL, BUNDLE_PATH } = require('./addresses');

const FONT_DIRECTORY = path.join(__dirname, '../assets/fonts');
const FONT_FILES = {
  'RaftanSans-Regular': path.join(FONT_DIRECTORY, 'RaftanSans-Regular.ttf'),
  'RaftanSans-Bold': path.join(FONT_DIRECTORY, 'RaftanSans-Bold.ttf'),
  'RaftanSans-Black': path.join(FONT_DIRECTORY, 'RaftanSans-Black.ttf'),
  MaterialDesignIcons:
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

const fontFaces = Object.keys(FONT_FILES).map(
  name => `@font-face { font-family: ${name}; src: url(/fonts/${name}); }`,
);

const PAGE = `<!doctype html>
<html lang="tr">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Raftan</title>
  <style>
    ${fontFaces.join('\n')}
    html, body, #root { height: 100%; margin: 0; }
    body { overflow: hidden; max-width: 430px; margin: auto; transform: scale(1); }
    html { background: #dedbd6; }
    #root { display: flex; }
    /* A multiline input grows with its text, as on a phone. */
    textarea { field-sizing: content; }
  </style>
  <body>
    <div id="root" data-api-url="${API_URL}"></div>
    <script src="${BUNDLE_PATH}"></script>
  </body>
</html>`;

/** Serves the preview's page and fonts, and passes other requests to Metro. */
const servePreviewPage = metroMiddleware => (request, response, next) => {
  const fontFile = FONT_FILES[request.url.replace('/fonts/', '')];
  if (request.url === '/') {
    response.setHeader('Content-Type', 'text/html').end(PAGE);
  } else if (fontFile) {
    fs.createReadStream(fontFile).pipe(response);
  } else {
    metroMiddleware(request, response, next);
  }
};

module.exports = { servePreviewPage };
