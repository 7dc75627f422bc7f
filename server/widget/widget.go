// Package widget holds the chat widget that sites embed. Its source is in src/.
package widget

import _ "embed"

//go:generate node build.mjs

// Script is the bundled widget.
//
//go:embed widget.gen.js
var Script []byte
