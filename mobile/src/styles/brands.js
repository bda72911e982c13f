// Apple and Google each fix the colours of their button. Both use the dark one,
// so neither stands out, and both pass sun mode's contrast.
export const brands = {
  apple: { ground: "#000000", ink: "#ffffff", logo: ["#ffffff"] },
  google: {
    ground: "#131314",
    ink: "#e3e3e3",
    logo: ["#ea4335", "#4285f4", "#fbbc05", "#34a853"],
  },
};
