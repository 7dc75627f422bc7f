package main

import "context"

func (d *devServer) runScriptedVisitors(ctx context.Context) {
}
