<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yonder</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone draws Greek and Cyrillic, which the typeface lacks, in its own sans-serif. */
      @font-face {
        font-family: PlusJakartaSans-Regular;
        src: local('Noto Sans'), local('Arial');
        unicode-range: U+0370-052F;
      }
      @font-face {
        font-family: PlusJakartaSans-Bold;
        src: local('Noto Sans Bold'), local('Arial Bold');
        unicode-range: U+0370-052F;
      }
      @font-face {
        font-family: PlusJakartaSans-ExtraBold;
        src: local('Noto Sans Bold'), local('Arial Bold');
        unicode-range: U+0370-052F;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // `?mode=production` selects the bundle without development checks, which starts sooner.
      const isDev = new URLSearchParams(location.search).get('mode') !== 'production';
      const script = document.createElement('script');
      script.src = `/dev/preview/index.app.bundle?platform=web&dev=${isDev}&lazy=true`;
      document.body.append(script);
    </script>
  </body>
</html>
