package testserver

import "github.com/stretchr/testify/require"

// UploadFile sends content to POST /attachments.
func (c *Client) UploadFile(name string, content []byte) Response {
	c.t.Helper()
	request, err := c.NewUploadRequest(c.t.Context(), name, content)
	require.NoError(c.t, err)
	return c.SendRequest(request)
}
