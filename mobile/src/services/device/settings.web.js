import toast from "@/utils/toast";

/** A page cannot open the browser's settings, so it says where they are. */
export const openSettings = () =>
  toast(
    "Allow the camera in this site's settings, by the address bar",
    "amber",
  );
