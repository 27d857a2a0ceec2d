<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>Opening hours</title>
        <link rel="stylesheet" href="style.css" />
    </head>
    <body>
        <h1>Opening hours</h1>
        <p>Monday to Friday, 9 to 5.</p>
    </body>
</html>
