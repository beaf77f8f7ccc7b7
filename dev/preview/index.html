<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Standfast preview</title>
    <link rel="icon" href="./logo.svg" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('../../src/mobile/assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: Inter-Medium;
        src: url('../../src/mobile/assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('../../src/mobile/assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: Inter-Bold;
        src: url('../../src/mobile/assets/fonts/Inter-Bold.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
