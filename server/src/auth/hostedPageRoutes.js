import express from 'express';

export function createHostedPageRouter() {
  return express.Router();
}
