/** Replaces the global WebSocket, and returns the list of sockets that the app opens. */
export const installFakeWebSocket = () => {
    const sockets = [];

    global.WebSocket = class {
        sentMessages = [];
        isClosed = false;

        constructor() {
            sockets.push(this);
        }

        send(data) {
            this.sentMessages.push(JSON.parse(data));
        }

        close() {
            this.isClosed = true;
        }

        emitMessage(message) {
            this.onmessage({ data: JSON.stringify(message) });
        }
    };
    return sockets;
};
