<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
        <title>%WEB_TITLE%</title>
        <!-- Or Skia would start to download only once the app's script had. -->
        <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
        <style>
            html,
            body {
                height: 100%;
                /* Or a sideways drag, such as one past a slider's end, would swipe back out of the app. */
                overscroll-behavior: none;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
                height: 100%;
                flex: 1;
            }
        </style>
    </head>
    <body>
        <noscript>Lonehue needs JavaScript. Turn it on and reload the page.</noscript>
        <div id="root"></div>
    </body>
</html>
