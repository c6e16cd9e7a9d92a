export const SUPPORT_ADDRESS = "pomoc@miedza.example";
