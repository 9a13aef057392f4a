<!doctype html>
<html lang="en">
  <head>
    <title>Gatebook preview</title>
    <!-- Expo adds the phone's entry point to this page, and that cannot run in a browser. -->
    <script>
      window.location.replace('/preview.html');
    </script>
  </head>
  <body></body>
</html>
