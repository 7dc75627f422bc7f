package pushgateway

// Path is gorush's default push endpoint.
const Path = "/api/push"

// gorush's platform numbers.
const (
	PlatformIOS     = 1
	PlatformAndroid = 2
)

// FailedPushType marks the log entry of a push that the provider refused.
const FailedPushType = "failed-push"

// Request is the body of a push request.
type Request struct {
	Notifications []Notification `json:"notifications"`
}

// Notification is one item of a Request.
type Notification struct {
	Tokens   []string       `json:"tokens"`
	Platform int            `json:"platform"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Topic    string         `json:"topic,omitempty"`
	Badge    int            `json:"badge"`
	Priority string         `json:"priority"`
	Sound    string         `json:"sound"`
	Data     map[string]any `json:"data"`
	// Expiration is the Unix time at which APNs discards an undelivered push.
	Expiration int64          `json:"expiration,omitempty"`
	Android    *AndroidConfig `json:"android,omitempty"`
}

// AndroidConfig holds FCM's options.
type AndroidConfig struct {
	// TTL is how long FCM keeps an undelivered push, such as "3600s".
	TTL string `json:"ttl"`
}

// Response is the body of a 200 response, which gorush also sends when a push fails.
type Response struct {
	Success string     `json:"success"`
	Counts  int        `json:"counts"`
	Logs    []LogEntry `json:"logs"`
}

// LogEntry reports the provider's answer for one token.
type LogEntry struct {
	Type     string `json:"type"`
	Platform string `json:"platform"`
	Token    string `json:"token"`
	Error    string `json:"error"`
}
