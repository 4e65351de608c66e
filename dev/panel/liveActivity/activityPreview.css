.activity {
  --speed-color: #ffc15a;
  --status-color: #ffc15a;
  display: grid;
  gap: 8px;
  margin: 4px 0 8px;
  color: #fff;
  font:
    13px NunitoSans-Bold,
    sans-serif;
  white-space: nowrap;
}
.activity[data-live='true'] {
  --speed-color: #7bede0;
  --status-color: #ff6b62;
}
.activity figure {
  margin: 0;
  background-color: #000;
}
.activity dl {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin: 8px 0 0;
}
.activity[data-stale='true'] dl {
  opacity: 0.7;
}
.activity dt,
.activity small {
  color: #ddf6f8;
  font:
    11px NunitoSans-Bold,
    sans-serif;
}
.activity dt {
  text-transform: uppercase;
}
.activity dd {
  margin: 0;
  font:
    22px NunitoSans-ExtraBold,
    sans-serif;
}
.activity-islands,
.activity-header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
}
.activity-compact,
.activity-minimal {
  border-radius: 18px;
  line-height: 36px;
}
.activity-compact {
  display: flex;
  justify-content: space-between;
  width: 200px;
  padding: 0 14px;
}
.activity-minimal {
  width: 36px;
  text-align: center;
}
.activity-speed {
  color: var(--speed-color);
}
.activity-expanded {
  padding: 14px 20px;
  border-radius: 34px;
}
.activity-lock-screen {
  padding: 12px 20px;
  border-radius: 20px;
  background-image: linear-gradient(#027c8a, #055083);
}
.activity-status {
  margin-left: auto;
}
.activity-status::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--status-color);
}
