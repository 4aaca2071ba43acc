<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Kettlebook</title>
        <link
            rel="icon"
            href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='7' fill='%235A24D6'/%3E%3Cpath d='M11.5 15 10 10q-.5-3 3-3h6q3.5 0 3 3l-1.5 5' fill='none' stroke='%23fff' stroke-width='2.5'/%3E%3Cpath d='M12 26a7.5 7.5 0 1 1 8 0z' fill='%23fff'/%3E%3C/svg%3E" />
        <link rel="stylesheet" href="./index.css" />
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./main.js"></script>
    </body>
</html>
