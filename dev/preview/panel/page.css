@import '../fonts.css';

:root {
  --accent: #ff7f50;
  --link: light-dark(#c2410c, #fda085);
  --surface: light-dark(#fff, #1e1e22);
  --field: light-dark(#f1f1f1, #2a2a2f);
  --muted: light-dark(#666, #a8a8ad);
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#f4f1ec, #121214);
  color: light-dark(#222, #f2f2f2);
  font: 14px/1.4 var(--system-font);
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

aside {
  flex: 1 1 280px;
  max-width: 600px;
}

h1 {
  margin: 0;
  font-size: 24px;
  letter-spacing: -0.02em;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border: 11px solid #0c0c0e;
  border-radius: 58px;
  background: #0c0c0e;
  box-shadow:
    0 0 0 2px #55555c,
    0 24px 60px rgb(0 0 0 / 28%);
}

.phone.regular::after {
  content: '';
  position: absolute;
  top: 9px;
  left: calc(50% - 56px);
  width: 112px;
  height: 30px;
  border-radius: 15px;
  background: #0c0c0e;
}

.phone.small {
  width: 320px;
  height: 568px;
  border-width: 56px 14px;
  border-radius: 44px / 56px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  background: var(--surface);
}

.starting {
  position: absolute;
  inset: 0;
  margin: 0;
  color: var(--muted);
  text-align: center;
  align-content: center;
}

.home-screen {
  position: absolute;
  inset: 0;
  border-radius: 0;
  background: rgb(20 20 24 / 70%);
  color: #fff;
  backdrop-filter: blur(18px);
}

.notification {
  position: absolute;
  inset: 50px 10px auto;
  display: flex;
  border-radius: 20px;
  background: light-dark(#fff, #44444c);
  color: light-dark(#222, #f2f2f2);
  box-shadow: 0 8px 30px rgb(0 0 0 / 30%);
}

.notification button {
  padding: 12px 16px;
  background: none;
  font-size: 14px;
  font-weight: 400;
  text-align: left;
}

.notification button:first-child {
  display: grid;
  flex: 1;
  gap: 2px;
}

/* A window as narrow as a phone shows the app without its frame. */
@media (max-width: 460px) {
  main {
    padding: 0;
  }

  aside {
    padding: 0 16px;
  }

  .phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
