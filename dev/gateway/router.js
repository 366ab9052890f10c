import express from 'express';

export const gatewayRouter = express.Router();
