const useSystemNotifications = () => {};

export default useSystemNotifications;
