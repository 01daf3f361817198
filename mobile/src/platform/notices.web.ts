// A page hears of nothing once it is hidden or locked, so it rings only while it is open.
const nothing = async (): Promise<void> => {};

export const prepareNotices = nothing;
export const showNotice = nothing;
export const withdrawNotice = nothing;
export const withdrawAllNotices = nothing;
export const askForNotices = nothing;
