// Serves the web build. Every path that is not a file is a deep link and gets `index.html`.
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const { API_PORT, APP_PORT, APP_URL, HOST } = require('./environment');
const { API_PORT_PLACEHOLDER, WEB_BUILD_DIRECTORY, updateWebBuild } = require('./webBuild');

const CONTENT_TYPE_BY_EXTENSION = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

function readResponseByPath() {
  const responseByPath = new Map();
  for (const relativePath of fs.readdirSync(WEB_BUILD_DIRECTORY, { recursive: true })) {
    const filePath = path.join(WEB_BUILD_DIRECTORY, relativePath);
    if (fs.statSync(filePath).isFile()) {
      const extension = path.extname(filePath);
      const content = fs.readFileSync(filePath);
      responseByPath.set(`/${relativePath}`, {
        contentType: CONTENT_TYPE_BY_EXTENSION[extension] ?? 'application/octet-stream',
        body:
          extension === '.js' ? `${content}`.replaceAll(API_PORT_PLACEHOLDER, API_PORT) : content,
      });
    }
  }
  return responseByPath;
}

updateWebBuild();
const responseByPath = readResponseByPath();

http
  .createServer((request, response) => {
    const { pathname } = new URL(request.url, APP_URL);
    const { contentType, body } = responseByPath.get(pathname) ?? responseByPath.get('/index.html');
    response.writeHead(200, { 'Content-Type': contentType }).end(body);
  })
  .listen(APP_PORT, HOST);
