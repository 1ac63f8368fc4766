<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#EDEAE4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12151A" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #edeae4;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #12151a;
        }
      }
    </style>
  </head>
  <body>
    <noscript
      >Family Calendar needs JavaScript. <span lang="ko">가족 달력을 쓰려면 JavaScript를 켜 주세요.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
