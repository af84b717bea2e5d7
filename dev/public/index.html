<!doctype html>
<!-- Expo adds the phone's entry point to this page, and a browser cannot run it. -->
<html lang="en">
  <head>
    <title>Tadasa</title>
    <script>
      location.replace('/preview.html');
    </script>
  </head>
</html>
