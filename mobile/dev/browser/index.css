/* The family name selects the weight. The full range stops the browser from synthesising bold. */
@font-face {
    font-family: 'Inter-Regular';
    font-weight: 100 900;
    src: url('../../assets/fonts/Inter-Regular.ttf') format('truetype');
}

@font-face {
    font-family: 'Inter-Medium';
    font-weight: 100 900;
    src: url('../../assets/fonts/Inter-Medium.ttf') format('truetype');
}

@font-face {
    font-family: 'Inter-SemiBold';
    font-weight: 100 900;
    src: url('../../assets/fonts/Inter-SemiBold.ttf') format('truetype');
}

@font-face {
    font-family: 'Inter-Bold';
    font-weight: 100 900;
    src: url('../../assets/fonts/Inter-Bold.ttf') format('truetype');
}

@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf')
        format('truetype');
}

html {
    color-scheme: light dark;
}

body {
    margin: 0;
    overflow: hidden;
    background: #e4e2e9;
}

#root {
    position: relative;
    display: flex;
    flex-direction: column;
    height: 100dvh;
    overflow: hidden;
    background: #f7f6f9;
}

@media (min-width: 500px) {
    #root {
        width: 390px;
        margin: 0 auto;
    }
}

@media (prefers-color-scheme: dark) {
    body {
        background: #302e36;
    }

    #root {
        background: #100f13;
    }
}
