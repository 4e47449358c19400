body {
  background: #e4e4ea;
}

/* Dialogs are appended to the body. The transform keeps them inside the phone. */
.phone,
body > div:has([aria-modal]) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
  transform: translateZ(0);
}

.panel {
  color: #020035;
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}
.panel .handle {
  position: fixed;
  z-index: 3;
  top: 45%;
  right: 0;
  padding: 8px 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #020035;
  color: white;
  font-size: 11px;
  line-height: 18px;
  writing-mode: vertical-rl;
}
.sheet {
  position: fixed;
  z-index: 2;
  inset: 0 0 0 12%;
  display: none;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  align-content: start;
  gap: 12px;
  padding: 12px 22px 12px 12px;
  overflow: auto;
  background: #e4e4ea;
  box-shadow: 0 0 24px #02003544;
}
.panel.open .sheet {
  display: grid;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: white;
}
.panel .wide {
  grid-column: 1 / -1;
}
.panel :is(h2, h3, b) {
  margin: 0;
  color: #020035;
  font: inherit;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
.panel h2 {
  font-size: 16px;
}
.panel :is(p, span) {
  margin: 0;
  color: #4a4d6e;
  overflow-wrap: anywhere;
}
.panel :is(h2, .line) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 8px;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  accent-color: #c43d00;
}
.panel :is(button, select) {
  padding: 4px 10px;
  border: 1px solid #dedde3;
  border-radius: 8px;
  background: #f2f3f4;
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}

.modules {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
  gap: 16px 24px;
}
.modules svg {
  display: block;
  height: 96px;
  margin: 16px 0 8px;
  overflow: visible;
}
.road {
  fill: #dedde3;
}
.post {
  fill: #020035;
}
.pole {
  stroke: #c43d00;
  stroke-width: 8;
  stroke-linecap: round;
}
.stripes {
  stroke: white;
  stroke-width: 5;
  stroke-dasharray: 15;
}
.arm {
  transform-origin: 36px 78px;
  transition: transform 0.9s ease-in-out;
}
.arm.up {
  transform: rotate(-70deg);
}

@media (min-width: 820px) {
  :root {
    --left: max(24px, 50vw - 570px);
  }
  .phone,
  body > div:has([aria-modal]) {
    inset: 24px auto 24px var(--left);
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
  }
  .phone {
    box-shadow: 0 0 0 6px #020035;
  }
  .panel .handle {
    display: none;
  }
  .sheet {
    display: grid;
    inset: 0 var(--left) 0 calc(var(--left) + 422px);
    padding: 18px 0;
    box-shadow: none;
  }
}
