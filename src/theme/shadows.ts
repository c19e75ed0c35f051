export const shadows = { card: "0 3px 10px #061B330F" };
