/** Neutral in both themes, so that dev UI is never mistaken for the app's own. */
export const COLORS = {
  desktop: "#33373E",
  bezel: "#08090B",
  bezelEdge: "#585D66",
  panel: "#26292F",
  control: "#464B54",
  divider: "#FFFFFF24",
  scrim: "#00000080",
  text: "#F4F5F7",
  secondaryText: "#B9BEC7",
  link: "#7DB7FF",
  error: "#FFA69E",
};
