<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Ridgebook</title>
        <link rel="icon" href="data:," />
        <style>
            html {
                height: 100%;
                display: flex;
                overflow: hidden;
                color-scheme: light dark;
                background: light-dark(#c9d4d1, #070c0d);
            }
            /* The transform makes the body contain modals, which have a fixed position. */
            body {
                width: 100%;
                height: 100%;
                margin: auto;
                overflow: clip;
                transform: translateZ(0);
            }
            #root {
                display: flex;
                height: 100%;
            }
            * {
                scrollbar-width: none;
            }
            input,
            textarea {
                outline: none;
            }
            /*
             * A covered screen keeps its layout, as on a phone. Otherwise its list measures each row
             * as 0 px high, and renders all of them.
             */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
            /* Draws react-native-web's switch as a phone does. */
            div:has(> input[role='switch']) {
                width: 46px !important;
                height: 26px !important;
            }
            div:has(> input[role='switch']) > div:first-child {
                height: 100%;
                border-radius: 13px !important;
            }
            div:has(> input[role='switch']) > div:nth-child(2) {
                background: #fff !important;
                top: 3px !important;
                left: 3px !important;
                margin: 0 !important;
            }
            div:has(> input[role='switch']:checked) > div:nth-child(2) {
                left: 23px !important;
            }
            @media (min-width: 500px) {
                body {
                    width: 390px;
                    height: min(844px, 100%);
                    border-radius: 40px;
                    box-shadow:
                        0 0 0 8px #1b2528,
                        0 24px 64px #0005;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
