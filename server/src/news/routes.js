import express from 'express';

export function createNewsRouter() {
  return express.Router();
}
