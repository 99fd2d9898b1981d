<!doctype html>
<html lang="en">
  <title>Returning to Constata</title>
</html>
